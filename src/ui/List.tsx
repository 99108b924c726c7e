import { FlatList, type FlatListProps, StyleSheet } from 'react-native';
import { listWindow } from '../platform/listWindow';
import { useContentStyle } from './Screen';
import { SPACE } from './theme';

/** A screen's content where that is a list of any length. It draws a few rows at a time, a screen ahead. */
export function List<Item>(props: FlatListProps<Item>) {
  return (
    <FlatList
      {...listWindow}
      onEndReachedThreshold={1}
      maxToRenderPerBatch={3}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[useContentStyle(), styles.rows]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ rows: { gap: SPACE.s } });
