import {type ReactElement, type ReactNode, useCallback, useState} from 'react';
import type {Orientation} from '../../../src/device/system';

// The app's viewport, plus the bezel and the system bars that phoneFrame.css draws around it.
const FRAME_SIZES = {
  portrait: {width: 414, height: 868},
  landscape: {width: 868, height: 414},
};

export interface PhoneFrameProps {
  orientation: Orientation;
  children: ReactNode;
}

/** Scales the phone down to fit its stage, so the app always lays out at a real phone's size. */
export function PhoneFrame({orientation, children}: PhoneFrameProps): ReactElement {
  const size = FRAME_SIZES[orientation];
  const [stage, setStage] = useState(size);
  const scale = Math.min(1, stage.width / size.width, stage.height / size.height);

  const observeStage = useCallback((element: HTMLElement) => {
    const observer = new ResizeObserver(() =>
      setStage({width: element.clientWidth, height: element.clientHeight}),
    );
    observer.observe(element);
    return () => observer.disconnect();
  }, []);

  return (
    <main ref={observeStage} className="stage">
      <div
        className={`phone ${orientation}`}
        style={{...size, transform: `translate(-50%, -50%) scale(${scale})`}}>
        <div className="display">{children}</div>
      </div>
    </main>
  );
}
