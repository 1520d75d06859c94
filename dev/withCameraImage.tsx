import type { CameraViewProps } from '@app/services/types';
import type { FakeCamera } from '@test/fakes/createFakeCamera';

/** Draws a barcode label where a phone shows its camera image. */
export function withCameraImage(camera: FakeCamera): FakeCamera {
  function CameraView(props: CameraViewProps) {
    return (
      <div className="camera-image">
        <camera.CameraView {...props} />
      </div>
    );
  }

  return { ...camera, CameraView };
}
