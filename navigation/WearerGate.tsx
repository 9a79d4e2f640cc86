import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';

import { LoadingCard } from '@/components/feedback/LoadingCard';
import { PushedHeader } from '@/components/layout/Header';
import { Page } from '@/components/layout/Page';
import { FAILURE_MESSAGES } from '@/domain/failure';
import { useFollowedLink, useFollowing } from '@/hooks/account/useCare';
import { useIsOwn } from '@/hooks/readings/useWearer';
import { useStackNavigation } from '@/navigation/routes';
import { showToast } from '@/stores/toast';

/** Shows a screen about a wearer only to them or their carer, and closes it when the link ends. */
export function WearerGate({
  wearerId,
  children,
}: {
  wearerId: string;
  children: ReactNode;
}): ReactNode {
  const navigation = useStackNavigation();
  const isFocused = useIsFocused();
  const isFollowed = useFollowedLink(wearerId) !== undefined;
  const isAllowed = useIsOwn(wearerId) || isFollowed;
  const hasEnded = useFollowing(({ links }) => links !== undefined) && !isAllowed;

  useEffect(() => {
    if (!hasEnded || !isFocused) return;
    showToast(FAILURE_MESSAGES.notFollowing, 'accent');
    navigation.popToTop();
  }, [hasEnded, isFocused, navigation]);

  if (isAllowed) return children;
  return (
    <Page header={<PushedHeader title="WeCare" onBack={navigation.goBack} />}>
      {!hasEnded && <LoadingCard label="Opening" />}
    </Page>
  );
}
