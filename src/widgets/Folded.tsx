import { type ReactNode, useState } from 'react';
import { Icon } from '../ui/Icon';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';

type Props = { label: string; summary: string; testID: string };

/** A line that sums up some fields, and stands in their place until it is tapped. */
export function FoldedRow({ summary, onOpen, ...row }: Props & { onOpen: () => void }) {
  return (
    <Panel rows>
      <Row {...row} detail={summary} trailing={<Icon name="edit" tone="quiet" />} onPress={onOpen} />
    </Panel>
  );
}

/** Fields that most users leave as they are. */
export function Folded({ children, ...row }: Props & { children: ReactNode }) {
  const [open, setOpen] = useState(false);
  return open ? children : <FoldedRow {...row} onOpen={() => setOpen(true)} />;
}
