import type { ExpoConfig } from 'expo/config';

// Only Metro reads this. The development build is made from the app's own config.
const config: ExpoConfig = {
  name: 'Wristward',
  slug: 'wristward',
  scheme: 'wristward',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
};

export default config;
