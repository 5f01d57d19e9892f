import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlatform } from '../../../context/PlatformContext';
import { useEquippedItems } from '../../../hooks/shop/useEquippedItems';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDeferredFocus } from '../../../hooks/useDeferredFocus';
import { useToast } from '../../../hooks/useToast';
import {
  buildInviteMessage,
  formatInviteCode,
} from '../../../services/social/socialText';
import { colors, COMPACT_FONT_SCALE, radii, spacing } from '../../../theme';
import { Companion } from '../../art/companions/Companion';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { FieldError } from '../../common/FieldError';
import { TextButton } from '../../common/TextButton';
import { NameDialog } from './NameDialog';

const COMPANION_SIZE = 132;

const Companions = () => {
  const { companionId } = useDeferredValue(useEquippedItems());
  const isFocused = useDeferredFocus();
  return (
    <View style={styles.companions}>
      <Companion
        companionId={companionId}
        size={COMPANION_SIZE}
        isAnimated={isFocused}
      />
      <View style={styles.guest}>
        <Companion
          companionId={companionId === 'bunny' ? 'potto' : 'bunny'}
          size={COMPANION_SIZE}
          isHappy
        />
      </View>
    </View>
  );
};

/** The user's companion and a guest, behind a card with the name and code. */
export const InviteCard = ({ profile: { displayName, inviteCode } }) => {
  const { clipboard, haptics, share } = usePlatform();
  const showToast = useToast();
  const [isRenaming, setIsRenaming] = useState(false);

  const copyAction = useAsyncAction(async () => {
    await clipboard.copyText(formatInviteCode(inviteCode));
    haptics.playSuccess();
    showToast({ message: 'Code copied' });
  }, 'The code couldn’t be copied. Try again.');
  const shareAction = useAsyncAction(
    () => share.shareText(buildInviteMessage(inviteCode)),
    'Sharing didn’t open. Copy the code instead.',
  );

  return (
    <View>
      <Companions />
      <View style={styles.card}>
        <AppText variant="caption" color="textOnLightMuted" align="center">
          Your invite code
        </AppText>
        <AppText
          variant="figure"
          color="primary"
          align="center"
          selectable
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          aria-label={[...inviteCode].join(' ')}
          style={styles.code}
        >
          {formatInviteCode(inviteCode)}
        </AppText>
        <View style={styles.buttons}>
          <Button
            title="Copy"
            label="Copy code"
            icon="content-copy"
            size="small"
            variant="secondary"
            onPress={copyAction.run}
            style={styles.button}
          />
          <Button
            title="Share"
            label="Share code"
            icon="share-variant"
            size="small"
            onPress={shareAction.run}
            style={styles.button}
          />
        </View>
        <TextButton
          title={`Your name: ${displayName}`}
          label={`Change your name, ${displayName}`}
          icon="pencil"
          color="primary"
          onPress={() => setIsRenaming(true)}
        />
      </View>
      <FieldError message={copyAction.error ?? shareAction.error} />
      {isRenaming && (
        <NameDialog
          displayName={displayName}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  // The card covers the companions' feet, so that they look over its edge.
  companions: {
    flexDirection: 'row',
    justifyContent: 'center',
    marginTop: -spacing.md,
    marginBottom: -COMPANION_SIZE * 0.2,
  },
  guest: { marginLeft: -spacing.xl, transform: [{ scaleX: -1 }] },
  card: {
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.screen,
    borderRadius: radii.scene,
    backgroundColor: colors.lightSurfaceRaised,
  },
  code: { fontSize: 32, lineHeight: 42, letterSpacing: 2 },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
  },
  button: { flexGrow: 1 },
});
