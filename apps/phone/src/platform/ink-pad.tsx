import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';
import type { InkPadProps } from './ink-pad-props';

const BARE_CANVAS = `
.m-signature-pad, .m-signature-pad--body { border: 0; box-shadow: none; margin: 0; }
.m-signature-pad--footer { display: none; }`;

export function InkPad({ label, startsWith, onDrawing, onChange }: InkPadProps): ReactNode {
  const canvas = useRef<SignatureViewRef>(null);
  const [earlier] = useState(startsWith);
  return (
    // Scrolling stops on touch, since on Android the web view reports a stroke too late.
    <View
      aria-label={label}
      style={StyleSheet.absoluteFill}
      onTouchStart={() => onDrawing(true)}
      onTouchEnd={() => onDrawing(false)}
      onTouchCancel={() => onDrawing(false)}
    >
      <SignatureCanvas
        ref={canvas}
        dataURL={earlier}
        webStyle={BARE_CANVAS}
        minWidth={1}
        maxWidth={2.5}
        nestedScrollEnabled
        onEnd={() => {
          onDrawing(false);
          canvas.current?.readSignature();
        }}
        onOK={onChange}
      />
    </View>
  );
}
