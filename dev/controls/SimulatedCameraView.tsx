import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, G, RadialGradient, Rect, Stop } from 'react-native-svg';
import type { CameraViewProps } from '../../src/services/camera';

const FRAME_INTERVAL_MS = 100;

/** The 95 modules of EAN-13 2000000100029, where 1 is a bar. */
const BARCODE_MODULES =
  '10100011010001101010011101001110001101010011101010110011011100101110010111001011011001110100101';
const BARS = [...BARCODE_MODULES.matchAll(/1+/g)];
const TEXT_LINE_WIDTHS = [236, 250, 228, 244, 150];

/** Stands in for the lens on a machine with no camera: the back of a disc case, and empty frames. */
export function SimulatedCameraView({ isActive, onFrame, onReady }: CameraViewProps): ReactElement {
  const reportReady = useEffectEvent(() => onReady({ hasTorch: true }));
  const emitFrame = useEffectEvent(() => onFrame([]));

  useEffect(() => reportReady(), []);
  useEffect(() => {
    if (!isActive) return undefined;
    const timer = setInterval(emitFrame, FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isActive]);

  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 390 780"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <RadialGradient id="table" cx="195" cy="340" r="620" gradientUnits="userSpaceOnUse">
          <Stop offset="0" stopColor="#3b342f" />
          <Stop offset="1" stopColor="#0f0d0c" />
        </RadialGradient>
      </Defs>
      <Rect x={-1500} y={-1500} width={3390} height={3780} fill="url(#table)" />
      <G transform="translate(0 -82) rotate(-3 195 340)">
        <Rect x={40} y={30} width={310} height={430} rx={12} fill="#12294a" />
        {TEXT_LINE_WIDTHS.map((width, index) => (
          <Rect
            key={width}
            x={70}
            y={150 + index * 18}
            width={width}
            height={6}
            rx={3}
            fill="#2b4871"
          />
        ))}
        <Rect x={105} y={295} width={180} height={96} rx={4} fill="#ecebe6" />
        {BARS.map(({ 0: bar, index }) => (
          <Rect
            key={index}
            x={119 + index * 1.6}
            y={307}
            width={bar.length * 1.6}
            height={72}
            fill="#16161a"
          />
        ))}
      </G>
    </Svg>
  );
}
