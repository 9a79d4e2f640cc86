import { useState, type ReactElement } from 'react';

import { IconButton } from '@/components/controls/IconButton';
import { Dialog } from '@/components/feedback/Dialog';
import { AppText } from '@/components/text/AppText';

export interface Explainer {
  title: string;
  paragraphs: readonly string[];
}

export function InfoButton({ explainer }: { explainer: Explainer }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        plain
        icon="information-circle-outline"
        tone="supporting"
        label={`About ${explainer.title}`}
        onPress={() => setIsOpen(true)}
      />
      <Dialog visible={isOpen} title={explainer.title} onClose={() => setIsOpen(false)}>
        {explainer.paragraphs.map((paragraph) => (
          <AppText key={paragraph}>{paragraph}</AppText>
        ))}
      </Dialog>
    </>
  );
}
