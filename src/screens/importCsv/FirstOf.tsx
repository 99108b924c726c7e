import { type ReactNode, useState } from 'react';
import { useTranslation } from '../../i18n/useTranslation';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/Layout';

const MORE = 50;

type Props<Item> = { items: readonly Item[]; atFirst?: number; children: (shown: Item[]) => ReactNode };

/** Draws the start of a list that a large file can make thousands long, and more of it on request. */
export function FirstOf<Item>({ items, atFirst = 8, children }: Props<Item>) {
  const { t } = useTranslation();
  const [count, setCount] = useState(atFirst);
  return (
    <Stack gap="s">
      {children(items.slice(0, count))}
      {items.length > count && (
        <Button
          compact
          icon="expand"
          label={t('logbook.showMore', { count: items.length - count })}
          onPress={() => setCount(count + MORE)}
          testID="show-more"
        />
      )}
    </Stack>
  );
}
