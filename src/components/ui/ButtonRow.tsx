import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';

/** Lays buttons side by side, and wraps them onto their own lines when their labels do not fit. */
export function ButtonRow({ children }: PropsWithChildren) {
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-2">
      {Children.map(children, (child) => child && <View className="max-w-full grow">{child}</View>)}
    </View>
  );
}
