import { useDisplayUnit } from '@/hooks/useDisplayUnit';
import { useServices } from '@/hooks/useServices';
import { playSelectionHaptic } from '@/lib/haptics';
import type { Body } from '@shared/domain/controllerState';
import { findNearestTarget } from '@shared/domain/target';
import type { TemperatureUnit } from '@shared/domain/temperature';
import { useRef, useState } from 'react';

interface TargetDrag {
  /** The target under the finger, or null while the knob is not dragged. */
  draggedTemp: number | null;
  onDrag(temperature: number): void;
  onDragEnd(isReleased: boolean): void;
}

/** Plays a haptic for each degree, and sends one write on release. */
export function useTargetDrag(body: Body, controllerUnit: TemperatureUnit): TargetDrag {
  const { commands } = useServices();
  const displayUnit = useDisplayUnit(controllerUnit);
  const [draggedTemp, setDraggedTemp] = useState<number | null>(null);
  // The last move and the release can arrive before a render.
  const latestTemp = useRef<number | null>(null);
  const updateDraggedTemp = (targetTemp: number | null): void => {
    latestTemp.current = targetTemp;
    setDraggedTemp(targetTemp);
  };
  return {
    draggedTemp,
    onDrag(temperature) {
      const targetTemp = findNearestTarget(body, temperature, controllerUnit, displayUnit);
      if (targetTemp !== (latestTemp.current ?? body.targetTemp)) {
        playSelectionHaptic();
        updateDraggedTemp(targetTemp);
      }
    },
    onDragEnd(isReleased) {
      if (isReleased && latestTemp.current !== null && latestTemp.current !== body.targetTemp) {
        void commands.sendCommand(
          { type: 'setTarget', body: body.kind, targetTemp: latestTemp.current, unit: controllerUnit },
          'control',
        );
      }
      updateDraggedTemp(null);
    },
  };
}
