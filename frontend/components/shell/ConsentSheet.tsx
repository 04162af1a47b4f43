import BookOpen from 'lucide-react-native/icons/book-open';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { MessageHero } from '@/components/ui/MessageHero';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { FOLKLORE_DISCLAIMER } from '@/constants/copy';
import { MAX_BUTTON_FONT_SCALE } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { selectSettings, updateSettings } from '@/store/settingsSlice';

/** Asks for consent to usage statistics until the user has answered. */
export function ConsentSheet(): ReactNode {
  const dispatch = useAppDispatch();
  const { analyticsOptIn } = useAppSelector(selectSettings);
  const isTextLarge = useIsTextLarge();
  const [isSaving, setIsSaving] = useState(false);

  // The write can queue behind the first catalogue write, so the sheet stays open until it commits.
  async function saveConsent(hasConsented: boolean): Promise<void> {
    setIsSaving(true);
    await dispatch(updateSettings({ analyticsOptIn: hasConsented }));
    setIsSaving(false);
  }

  return (
    <Sheet
      title="Welcome to Fernstone"
      isOpen={analyticsOptIn === null || isSaving}
      isDismissible={false}
      footer={
        // The question does not scroll, so it is always beside its answers.
        <>
          <View className="mb-1 gap-1">
            <Text role="heading" variant="bodyStrong" maxFontSizeMultiplier={MAX_BUTTON_FONT_SCALE}>
              Share anonymous usage statistics?
            </Text>
            <Text
              variant="caption"
              maxFontSizeMultiplier={MAX_BUTTON_FONT_SCALE}
              color="foregroundMuted"
            >
              We would count which features get used, never who uses them. You can change your mind
              on the Me tab.
            </Text>
          </View>
          <View className="flex-row gap-3">
            <Button label="No" className="flex-1" onPress={() => saveConsent(false)} />
            <Button label="Yes" className="flex-1" onPress={() => saveConsent(true)} />
          </View>
        </>
      }
    >
      {!isTextLarge && (
        <MessageHero
          overline="An honest guide"
          message="What each stone is, how to care for it and how to spot a fake."
        />
      )}
      <Notice icon={BookOpen} message={FOLKLORE_DISCLAIMER} />
    </Sheet>
  );
}
