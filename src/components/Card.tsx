import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {AppText} from './AppText';
import {Icon} from './Icon';
import {DividedList, Row} from './Layout';
import {Touchable} from './Touchable';
import {GUTTER, MIN_TOUCH_SIZE, radii} from '../theme/metrics';
import {createThemedStyles} from '../theme/useTheme';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card a button. It must then hold no other control. */
  onPress?: () => void;
  padding?: number;
}

export function Card({children, onPress, padding = GUTTER}: CardProps): ReactElement {
  const styles = useStyles();
  const style = [styles.surface, styles.top, styles.bottom, styles.content, {padding}];
  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {children}
    </Touchable>
  ) : (
    <View style={style}>{children}</View>
  );
}

/** A card of rows with dividers between them. */
export function ListCard({children}: {children: ReactNode}): ReactElement {
  return (
    <CardSegment isFirst isLast>
      <DividedList>{children}</DividedList>
    </CardSegment>
  );
}

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list whose rows together look like a `ListCard`. */
export function CardSegment({isFirst, isLast, children}: CardSegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.surface, styles.segment, isFirst && styles.top, isLast && styles.bottom]}>
      <View style={!isFirst && styles.divided}>{children}</View>
    </View>
  );
}

interface CardHeaderProps {
  title: string;
  /** Adds a chevron and makes the header a button. */
  onPress?: () => void;
  /** A chip or a figure at the end of the row. */
  children?: ReactNode;
}

export function CardHeader({title, onPress, children}: CardHeaderProps): ReactElement {
  const styles = useStyles();
  const content = (
    <Row canWrap justify="space-between" isFlexible={onPress !== undefined}>
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      {children}
    </Row>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.pressableHeader}>
      {content}
      <Icon icon={ChevronRight} />
    </Touchable>
  ) : (
    content
  );
}

const useStyles = createThemedStyles(colors => ({
  surface: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  top: {borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card},
  bottom: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  content: {gap: 12},
  segment: {paddingHorizontal: GUTTER},
  divided: {borderTopWidth: 1, borderColor: colors.border},
  pressableHeader: {
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
}));
