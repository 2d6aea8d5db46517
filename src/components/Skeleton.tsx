import {LinearGradient} from 'expo-linear-gradient';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {createShimmerPlaceholder} from 'react-native-shimmer-placeholder';

import {Card} from './Card';
import {Row, Stack} from './Layout';
import {radii} from '../theme/metrics';
import {useTheme} from '../theme/useTheme';

const ShimmerPlaceholder = createShimmerPlaceholder(LinearGradient);

function Shimmer({width, height}: {width: number; height: number}): ReactElement {
  const {colors} = useTheme();
  return (
    <ShimmerPlaceholder
      width={width}
      height={height}
      isInteraction={false}
      shimmerColors={[colors.inset, colors.border, colors.inset]}
      style={styles.shimmer}
    />
  );
}

function RowSkeleton(): ReactElement {
  return (
    <Card>
      <Row gap={12}>
        <Shimmer width={52} height={52} />
        <Stack gap={8} isFlexible>
          <Shimmer width={130} height={16} />
          <Shimmer width={190} height={12} />
        </Stack>
      </Row>
    </Card>
  );
}

function ResultSkeleton(): ReactElement {
  return (
    <Card>
      <Shimmer width={100} height={18} />
      <Shimmer width={200} height={36} />
      <Row justify="space-between">
        {[0, 1, 2].map(index => (
          <Shimmer key={index} width={76} height={36} />
        ))}
      </Row>
      <Shimmer width={400} height={14} />
      <Shimmer width={400} height={14} />
    </Card>
  );
}

export type SkeletonShape = 'rows' | 'cards';

/** A shimmer in the shape of a list or of result cards. */
export function Skeleton({shape}: {shape: SkeletonShape}): ReactElement {
  const [Item, itemCount] = shape === 'rows' ? [RowSkeleton, 5] : [ResultSkeleton, 2];
  return (
    <Stack gap={8} accessible role="progressbar" aria-label="Loading">
      {Array.from({length: itemCount}, (_, index) => (
        <Item key={index} />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({shimmer: {maxWidth: '100%', borderRadius: radii.chip}});
