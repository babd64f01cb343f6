import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { UnsavedChangesGuard } from '@/components/common/UnsavedChangesGuard';
import { useAsyncAction } from '@/components/hooks/useAsyncAction';
import { ActionBar } from '@/components/layout/ActionBar';
import { Header } from '@/components/layout/Header';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { useColors } from '@/components/theme/useColors';
import { SPACING } from '@/constants/theme';
import { isSignatureEmpty } from '@/domain/signatures/strokes';
import type { SignatureCapture, SignaturePadHandle } from '@/services/device/nativeViews';
import { SignatureBox } from './SignatureBox';

interface SignaturePadScreenProps {
  title: string;
  caption: string;
  /** Whether a field among `children` holds text that leaving would discard. */
  hasTypedText?: boolean;
  /** The screen closes once this resolves, and keeps the strokes with a retry if it rejects. */
  onAccept(capture: SignatureCapture): Promise<void>;
  /** Replaces the screen once `onAccept` resolves, instead of closing it. */
  confirmation?: ReactElement;
  /** Scrolls above the pad. The pad stays outside the scroll view, which would take its touches. */
  children: ReactNode;
}

export function SignaturePadScreen({
  title,
  caption,
  hasTypedText = false,
  onAccept,
  confirmation,
  children,
}: SignaturePadScreenProps): ReactElement {
  const navigation = useAppNavigation();
  const colors = useColors();
  const padRef = useRef<SignaturePadHandle>(null);
  const [padStatus, setPadStatus] = useState<'blank' | 'drawn' | 'refused'>('blank');
  const [isAccepted, setIsAccepted] = useState(false);

  const acceptAction = useAsyncAction(async () => {
    const capture = await padRef.current?.captureSignature();
    if (!capture || isSignatureEmpty(capture.strokes)) {
      setPadStatus('refused');
      return;
    }
    await onAccept(capture);
    setIsAccepted(true);
  });

  function clearPad(): void {
    padRef.current?.clearStrokes();
    setPadStatus('blank');
  }

  // Leaving waits for this render, in which the guard below no longer blocks it.
  const shouldClose = isAccepted && !confirmation;
  useEffect(() => {
    if (shouldClose) navigation.goBack();
  }, [shouldClose, navigation]);

  if (isAccepted && confirmation) return confirmation;

  return (
    <Screen
      header={<Header title={title} onClose={navigation.goBack} />}
      footer={
        <ActionBar isRow>
          <Button label="Clear" variant="tonal" onPress={clearPad} style={styles.clearButton} />
          <Button isSubmit label="Accept" onPress={acceptAction.run} style={styles.acceptButton} />
        </ActionBar>
      }
    >
      <ScrollContent>{children}</ScrollContent>
      <View style={[styles.padPanel, { borderColor: colors.border }]}>
        <View style={layoutStyles.column}>
          <SignatureBox
            ref={padRef}
            caption={caption}
            error={padStatus === 'refused' ? 'Sign in the box first' : null}
            onStrokeEnd={() => setPadStatus('drawn')}
          />
        </View>
      </View>
      <UnsavedChangesGuard
        hasUnsavedChanges={!isAccepted && (padStatus === 'drawn' || hasTypedText)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  padPanel: { paddingVertical: SPACING.md, borderTopWidth: 1 },
  clearButton: { flexGrow: 1 },
  acceptButton: { flexGrow: 4 },
});
