import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, Modal, Platform, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useStore } from 'zustand';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { useReducedMotion } from '@/components/shared/motion';
import { Rise } from '@/components/shared/Rise';
import { useCover } from '@/components/shared/tap-guard';
import { Tappable } from '@/components/shared/Tappable';
import { Words } from '@/components/shared/Words';
import { MOTION_MS } from '@/constants/theme';
import { useVisit } from '@/context/session';
import type { OpenQuestion } from '@/services/session/feedback';

const TOASTS: ToastConfig = {
  plain: ({ text1, onPress }) => (
    <Tappable
      role="alert"
      action={text1}
      onPress={onPress}
      className="w-11/12 max-w-phone rounded-2xl border border-brand bg-brandSoft p-4 shadow-lg shadow-shade"
    >
      <Words kind="strong" numberOfLines={5} maxFontSizeMultiplier={1.4}>
        {text1}
      </Words>
    </Tappable>
  ),
};

const TOAST_MS = { least: 4000, perLetter: 70 };
/** Under Nearby's header, so that no toast covers who can find the driver, or "Hide me". */
const TOAST_TOP = 150;
const DIALOG = { width: '100%', maxWidth: 384 } as const;

function Dialog({ open }: { open: OpenQuestion }): ReactElement {
  const { t } = useTranslation();
  useCover();
  // The keyboard would cover the answers.
  useEffect(() => void (Platform.OS !== 'web' && Keyboard.dismiss()), []);
  return (
    <Modal transparent aria-label={open.title} onRequestClose={() => open.answer(false)}>
      <ScrollView className="bg-scrim" contentContainerClassName="grow items-center justify-center px-6 py-16">
        <Rise style={DIALOG}>
          <Card>
            <Words kind="heading">{open.title}</Words>
            {open.message && <Words tone="muted">{open.message}</Words>}
            <Button
              kind={open.destructive ? 'danger' : 'main'}
              label={open.confirmLabel}
              onPress={() => open.answer(true)}
            />
            <Button kind="quiet" label={open.cancelLabel ?? t('common.cancel')} onPress={() => open.answer(false)} />
          </Card>
        </Rise>
      </ScrollView>
    </Modal>
  );
}

/** A dialog lies over everything, so a question waits while the Call screen is in front. */
export function Overlays({ calling = false }: { calling?: boolean }): ReactElement {
  const { toast, question } = useStore(useVisit().feedback.shown);
  useEffect(() => {
    if (!toast) return;
    const visibilityTime = Math.max(TOAST_MS.least, toast.message.length * TOAST_MS.perLetter);
    Toast.show({
      type: 'plain',
      text1: toast.message,
      visibilityTime,
      onPress: () => [Toast.hide(), toast.onPress?.()],
    });
    // A phone's screen reader does not read out an alert by itself.
    AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);
  const { top } = useSafeAreaInsets();
  const duration = useReducedMotion() ? 0 : MOTION_MS;
  return (
    <>
      {question && !calling && <Dialog key={question.title} open={question} />}
      <Toast config={TOASTS} topOffset={top + TOAST_TOP} animationConfig={{ type: 'timing', duration }} />
    </>
  );
}
