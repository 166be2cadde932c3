import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { View, type ViewProps } from 'react-native';

import { Contours } from './Contours';

interface CardProps extends ViewProps {
  /** Draws contour lines behind the content. For hero cards only. */
  contourPatternIndex?: number;
}

export function Card({ contourPatternIndex, className = '', children, ...viewProps }: CardProps) {
  return (
    <View
      className={`overflow-hidden rounded-card border border-border bg-surface ${className}`}
      {...viewProps}
    >
      {contourPatternIndex !== undefined && <Contours patternIndex={contourPatternIndex} />}
      {children}
    </View>
  );
}

/** A card of rows with a divider between each pair. */
export function RowCard({ children }: PropsWithChildren) {
  return (
    <Card>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <View className="h-px bg-border" />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

type CardSliceProps = PropsWithChildren<{ isFirst: boolean; isLast: boolean }>;

/** One row of a virtualised list. Consecutive slices look like one RowCard. */
export function CardSlice({ isFirst, isLast, children }: CardSliceProps) {
  const topClasses = isFirst ? 'rounded-t-card border-t' : '';
  const bottomClasses = isLast ? 'rounded-b-card' : '';
  return (
    <View
      className={`overflow-hidden border-x border-b border-border bg-surface ${topClasses} ${bottomClasses}`}
    >
      {children}
    </View>
  );
}
