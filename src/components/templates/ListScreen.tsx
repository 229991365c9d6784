import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import { Stack } from '../atoms/Stack';
import { Hero } from './Screen/Hero';
import { ScreenFrame, type ScreenFrameProps } from './Screen/ScreenFrame';
import { useScrollProps } from './Screen/useScrollProps';

interface ListScreenProps<Item> extends ScreenFrameProps {
  list: FlatListProps<Item>;
}

/** A `Screen` whose content is a virtualised list; `children` scroll above its first row. */
export function ListScreen<Item>({ list, children, ...frameProps }: ListScreenProps<Item>) {
  const listRef = useRef<FlatList<Item>>(null);
  useScrollToTop(listRef);

  return (
    <ScreenFrame {...frameProps}>
      <FlatList
        ref={listRef}
        {...useScrollProps()}
        windowSize={7}
        ListHeaderComponent={
          <Stack gap="md">
            {frameProps.hero && <Hero>{frameProps.hero}</Hero>}
            {children}
          </Stack>
        }
        {...list}
      />
    </ScreenFrame>
  );
}
