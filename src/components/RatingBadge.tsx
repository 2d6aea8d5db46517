import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from './AppText';
import type {CiiRating} from '../../core/cii/ciiSchemas';
import {ratingColors} from '../theme/colors';
import {useTheme} from '../theme/useTheme';

interface RatingBadgeProps {
  rating: CiiRating | null;
  size?: number;
}

export function RatingBadge({rating, size = 40}: RatingBadgeProps): ReactElement {
  const {colors} = useTheme();
  const {background, letter} = rating
    ? ratingColors[rating]
    : {background: colors.inset, letter: colors.textSecondary};
  const shape = {width: size, height: size, borderRadius: size * 0.28, backgroundColor: background};
  return (
    <View
      accessible
      role="img"
      aria-label={rating ? `CII rating ${rating}` : 'No CII rating'}
      style={[styles.badge, shape]}>
      <AppText
        weight="semibold"
        allowFontScaling={false}
        style={{color: letter, fontSize: size / 2, lineHeight: size * 0.7}}>
        {rating ?? '—'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({badge: {alignItems: 'center', justifyContent: 'center'}});
