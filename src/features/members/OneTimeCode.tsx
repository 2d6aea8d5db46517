import Share from 'lucide-react-native/icons/share';
import {type ReactElement, useState} from 'react';

import {describeValidity, formatOneTimeCode} from './codeMessages';
import {AppText, Caption} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Stack} from '../../components/Layout';
import {Notice} from '../../components/Notice';
import {useDevice} from '../../device/DeviceServices';
import {radii} from '../../theme/metrics';
import {COMPACT_MAX_FONT_SCALE} from '../../theme/typography';
import {createThemedStyles} from '../../theme/useTheme';

interface OneTimeCodeProps {
  code: string;
  expiresAt: string;
  shareMessage: string;
}

/** An invite or reset code with its expiry, and the button that shares it. */
export function OneTimeCode({code, expiresAt, shareMessage}: OneTimeCodeProps): ReactElement {
  const styles = useStyles();
  const {sharing} = useDevice();
  const [hasSharingFailed, setHasSharingFailed] = useState(false);

  function shareCode(): Promise<void> {
    setHasSharingFailed(false);
    return sharing.shareText(shareMessage).catch(() => setHasSharingFailed(true));
  }

  return (
    <Stack gap={12}>
      <Stack gap={4} style={styles.panel}>
        <AppText
          selectable
          variant="display"
          align="center"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          aria-label={`Code ${[...code].join(' ')}`}
          style={styles.code}>
          {formatOneTimeCode(code)}
        </AppText>
        <Caption align="center">{describeValidity(expiresAt)}</Caption>
      </Stack>
      {hasSharingFailed && (
        <Notice
          tone="danger"
          title="Sharing failed."
          message="Touch and hold the code to copy it."
        />
      )}
      <Button icon={Share} label="Share code" onPress={shareCode} />
    </Stack>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    paddingHorizontal: 8,
    paddingVertical: 20,
    borderRadius: radii.button,
    backgroundColor: colors.inset,
  },
  code: {letterSpacing: 2},
}));
