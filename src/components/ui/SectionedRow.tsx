import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { CardSegment, Divider, SectionTitle } from './Card';

/** An item of a flat list whose sections are drawn as cards. */
export interface SectionedItem<Value> {
  value: Value;
  isFirst: boolean;
  isLast: boolean;
  sectionTitle: string | undefined;
}

export function toSectionedItems<Value>(values: Value[], sectionTitle?: string): SectionedItem<Value>[] {
  return values.map((value, index) => ({
    value,
    isFirst: index === 0,
    isLast: index === values.length - 1,
    sectionTitle,
  }));
}

export function SectionedRow({
  item,
  children,
}: PropsWithChildren<{ item: SectionedItem<unknown> }>): ReactNode {
  const { isFirst, isLast, sectionTitle } = item;
  return (
    <View>
      {isFirst && sectionTitle !== undefined && <SectionTitle>{sectionTitle}</SectionTitle>}
      <CardSegment isFirst={isFirst} isLast={isLast}>
        {!isFirst && <Divider />}
        {children}
      </CardSegment>
    </View>
  );
}
