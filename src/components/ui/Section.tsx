import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

function SectionTitle({ title }: { title: string }) {
  return (
    <AppText role="heading" variant="label" color="textMuted" className="px-1">
      {title}
    </AppText>
  );
}

export function Section({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View className="gap-2 pt-2">
      <SectionTitle title={title} />
      {children}
    </View>
  );
}
