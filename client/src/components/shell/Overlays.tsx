import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useStore } from 'zustand';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Rise } from '@/components/shared/Rise';
import { Words } from '@/components/shared/Words';
import { MOTION_MS } from '@/constants/theme';
import { useCall } from '@/hooks/useCall';
import { dialog } from '@/services/feedback';

const TOASTS: ToastConfig = {
  plain: ({ text1, onPress }) => (
    <Pressable
      role="alert"
      onPress={onPress}
      className="w-11/12 max-w-phone rounded-2xl border border-brand bg-brandSoft p-4 shadow-lg shadow-shade"
    >
      <Words kind="strong" numberOfLines={4}>
        {text1}
      </Words>
    </Pressable>
  ),
};

const DIALOG = { width: '100%', maxWidth: 384 } as const;

function Dialog(): ReactElement | null {
  const { t } = useTranslation();
  const { open } = useStore(dialog);
  // A modal lies over everything, so the question waits for the Call screen to go.
  const { inFront: calling } = useCall();
  if (!open || calling) return null;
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
            <Button kind="plain" label={open.cancelLabel ?? t('common.cancel')} onPress={() => open.answer(false)} />
          </Card>
        </Rise>
      </ScrollView>
    </Modal>
  );
}

export function Overlays(): ReactElement {
  const { top } = useSafeAreaInsets();
  const duration = useReducedMotion() ? 0 : MOTION_MS;
  return (
    <>
      <Dialog />
      <Toast config={TOASTS} topOffset={top + 80} animationConfig={{ type: 'timing', duration }} />
    </>
  );
}
