import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';
import { RADIUS, SPACE, themedStyles } from './theme';

type Props = {
  icon?: IconName;
  picture?: ReactNode;
  title: string;
  text?: string;
  testID?: string;
  children?: ReactNode;
};

/** An empty or failed state, with the buttons that lead out of it. */
export function Message({ icon, picture, title, text, testID, children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.message} testID={testID}>
      {picture}
      {icon && (
        <View style={styles.badge}>
          <Icon name={icon} size={30} />
        </View>
      )}
      <Text variant="title" centred role="heading" aria-level={2}>
        {title}
      </Text>
      {text ? (
        <Text tone="quiet" centred>
          {text}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  message: { alignSelf: 'center', width: '100%', maxWidth: 440, gap: SPACE.m, paddingVertical: SPACE.xl },
  badge: { alignSelf: 'center', padding: SPACE.l, borderRadius: RADIUS, backgroundColor: colours.sunken },
  actions: { gap: SPACE.s, paddingTop: SPACE.s },
}));
