import { convertForDisplay } from '../../../shared/domain/temperature';
import { DAY_MS, floorToDay, HOUR_MS, MINUTE_MS } from '../../../shared/domain/time/timeUnits';
import { EQUIPMENT_FLAG, findSimulatedBody, hasEquipmentFlag, type Equipment } from '../equipment/Equipment';
import { getWeekdayIndex } from '../equipment/scheduleRules';
import {
  buildHistory,
  concatHistories,
  selectHistory,
  type SimulatedHistory,
  type SimulatedRun,
  type SimulatedSample,
} from './SimulatedHistory';

// Temperatures are generated in °F. They depend only on the date, so every run gives the same records.

const DAY_COUNT = 35;
const SAMPLING_INTERVAL_MS = 10 * MINUTE_MS;
const SPA_TARGET = 102;
const LAST_SPA_READING = 84;
const SPA_SAMPLE_STEP = 2;
/** Monday is 0. */
const SPA_WEEKDAYS = [1, 5];
const LIGHT_WEEKDAYS = [1, 4, 5];

/** Returns five weeks of a summer routine that end at the wall-clock time `endMs`. */
export function generateHistory(equipment: Equipment, endMs: number): SimulatedHistory {
  const firstDayMs = floorToDay(endMs) - DAY_COUNT * DAY_MS;
  const dayStarts = Array.from({ length: DAY_COUNT + 1 }, (_, index) => firstDayMs + index * DAY_MS);
  const spaRate = findSimulatedBody(equipment, 'spa')?.heatingRateFPerHour;
  const parts = [
    ...dayStarts.map((dayMs) => generatePoolDay(dayMs, hasEquipmentFlag(equipment, EQUIPMENT_FLAG.solar))),
    ...(spaRate ? generateSpaRuns(dayStarts, endMs, spaRate) : []),
  ];
  const { samples, runs } = selectHistory(concatHistories(parts), firstDayMs, endMs);
  return buildHistory(
    (list) =>
      (samples[list] ?? []).map(([timeMs, temp]) => [timeMs, convertForDisplay(temp, 'F', equipment.unit)]),
    (list) => runs[list] ?? [],
  );
}

/** Returns -1..1: warm and cool spells that last some days. */
function getWeather(timeMs: number): number {
  const dayNumber = timeMs / DAY_MS;
  return 0.6 * Math.sin(dayNumber / 1.9) + 0.4 * Math.sin(dayNumber / 0.77);
}

function getAirTemp(timeMs: number): number {
  const hour = (timeMs % DAY_MS) / HOUR_MS;
  const angle = ((hour - 15.5) / 24) * 2 * Math.PI;
  return 69 + 5 * getWeather(timeMs) + 11 * Math.cos(angle) + 2.5 * Math.cos(2 * angle + 0.5);
}

function getPoolTemp(timeMs: number): number {
  const hour = (timeMs % DAY_MS) / HOUR_MS;
  return 76 + 2.5 * getWeather(timeMs - DAY_MS) + 0.5 * (hour - 8);
}

/** Like the adapter, keeps a sample only when the whole-degree reading has changed. */
function sampleChanges(
  [startMs, endMs]: SimulatedRun,
  getTemp: (timeMs: number) => number,
): SimulatedSample[] {
  const samples: SimulatedSample[] = [];
  for (let timeMs = startMs + MINUTE_MS; timeMs < endMs; timeMs += SAMPLING_INTERVAL_MS) {
    const temp = Math.round(getTemp(timeMs));
    if (temp !== samples.at(-1)?.[1]) {
      samples.push([timeMs, temp]);
    }
  }
  return samples;
}

function generatePoolDay(dayMs: number, hasSolar: boolean): SimulatedHistory {
  const createRun = (onHour: number, offHour: number): SimulatedRun => [
    dayMs + Math.round(onHour * 60) * MINUTE_MS,
    dayMs + Math.round(offHour * 60) * MINUTE_MS,
  ];
  const poolRun = createRun(8, 17);
  return {
    samples: { air: sampleChanges(createRun(0, 24), getAirTemp), pool: sampleChanges(poolRun, getPoolTemp) },
    runs: {
      pool: [poolRun],
      solar: hasSolar ? [createRun(10.5 - getWeather(dayMs), 16)] : [],
      lights: LIGHT_WEEKDAYS.includes(getWeekdayIndex(dayMs)) ? [createRun(19, 23)] : [],
    },
  };
}

/** Two evenings a week, and a last short run without heat, which leaves the reading that the scenarios start with. */
function generateSpaRuns(dayStarts: number[], endMs: number, rateFPerHour: number): SimulatedHistory[] {
  const lastOffMs = floorToDay(endMs - 8 * HOUR_MS) + 8 * HOUR_MS;
  const lastOnMs = lastOffMs - 15 * MINUTE_MS;
  return [
    ...dayStarts
      .filter((dayMs) => dayMs < floorToDay(lastOnMs) && SPA_WEEKDAYS.includes(getWeekdayIndex(dayMs)))
      .map((dayMs) => generateSpaEvening(dayMs, rateFPerHour)),
    { samples: { spa: [[lastOnMs + MINUTE_MS, LAST_SPA_READING]] }, runs: { spa: [[lastOnMs, lastOffMs]] } },
  ];
}

/** A warm-up at 7:30 PM, then three short heater cycles that hold the target. */
function generateSpaEvening(dayMs: number, rateFPerHour: number): SimulatedHistory {
  const onMs = dayMs + 19.5 * HOUR_MS;
  const startTemp = SPA_SAMPLE_STEP * Math.round(getPoolTemp(dayMs + 17 * HOUR_MS) / SPA_SAMPLE_STEP);
  const stepCount = (SPA_TARGET - startTemp) / SPA_SAMPLE_STEP;
  const stepMs = Math.round((SPA_SAMPLE_STEP / rateFPerHour) * HOUR_MS);
  const readyMs = onMs + MINUTE_MS + stepCount * stepMs;
  const warmUpSamples = Array.from({ length: stepCount + 1 }, (_, index): SimulatedSample => [
    onMs + MINUTE_MS + index * stepMs,
    startTemp + index * SPA_SAMPLE_STEP,
  ]);
  const cycles = [20, 45, 70].map((minute): SimulatedRun => [
    readyMs + minute * MINUTE_MS,
    readyMs + minute * MINUTE_MS + stepMs,
  ]);
  const cycleSamples = cycles.flatMap(([cycleOnMs, cycleOffMs]): SimulatedSample[] => [
    [cycleOnMs, SPA_TARGET - SPA_SAMPLE_STEP],
    [cycleOffMs, SPA_TARGET],
  ]);
  return {
    samples: { spa: [...warmUpSamples, ...cycleSamples], spaSetpoint: [[onMs, SPA_TARGET]] },
    runs: { spa: [[onMs, readyMs + 90 * MINUTE_MS]], heater: [[onMs, readyMs], ...cycles] },
  };
}
