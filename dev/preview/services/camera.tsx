import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import type {
  CameraPermission,
  CameraService,
  CameraViewProps,
} from '../../../src/services/camera';
import { decodeBarcodes } from './barcodes';

const FRAME_INTERVAL_MS = 100;
const CONSTRAINTS = { video: { facingMode: { ideal: 'environment' }, width: { ideal: 1280 } } };
const PERMISSIONS = { prompt: 'undetermined', granted: 'granted', denied: 'denied' } as const;

function stopStream(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}

function CameraView({ isActive, onFrame, onReady, onUnavailable }: CameraViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);

  const emitFrame = useEffectEvent(onFrame);
  const reportReady = useEffectEvent(() => onReady({ hasTorch: false }));
  const reportUnavailable = useEffectEvent(onUnavailable);

  useEffect(() => {
    const video = videoRef.current;
    if (!isActive || !video) return undefined;
    const session = new AbortController();

    async function captureFrames(target: HTMLVideoElement): Promise<void> {
      const stream = await navigator.mediaDevices.getUserMedia(CONSTRAINTS);
      try {
        if (session.signal.aborted) return;
        target.srcObject = stream;
        await target.play();
        reportReady();
        while (!session.signal.aborted) {
          const codes = await decodeBarcodes(target);
          if (!session.signal.aborted) emitFrame(codes);
          await new Promise((resolve) => setTimeout(resolve, FRAME_INTERVAL_MS));
        }
      } finally {
        stopStream(stream);
      }
    }

    captureFrames(video).catch(() => {
      if (!session.signal.aborted) reportUnavailable();
    });
    return () => session.abort();
  }, [isActive]);

  return (
    <video
      ref={videoRef}
      aria-hidden
      muted
      playsInline
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}

async function getPermission(): Promise<CameraPermission> {
  // `mediaDevices` is undefined on a plain HTTP address other than loopback.
  const devices = (await navigator.mediaDevices?.enumerateDevices()) ?? [];
  if (!devices.some(({ kind }) => kind === 'videoinput')) return 'granted';
  return PERMISSIONS[(await navigator.permissions.query({ name: 'camera' })).state];
}

async function requestPermission(): Promise<CameraPermission> {
  try {
    stopStream(await navigator.mediaDevices.getUserMedia(CONSTRAINTS));
    return 'granted';
  } catch (error) {
    // Any other failure is reported by CameraView, as an unavailable camera.
    return error instanceof DOMException && error.name === 'NotAllowedError' ? 'denied' : 'granted';
  }
}

export const camera: CameraService = { getPermission, requestPermission, CameraView };
