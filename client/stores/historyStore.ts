import type { ControllerErrorCode } from '@shared/controller/ControllerError';
import { historyDaySchema, type HistoryDay } from '@shared/domain/history/history';
import type { DaysByStart } from '@shared/domain/history/historyCoverage';
import type { Period } from '@shared/domain/history/historyPeriod';
import { z } from 'zod';
import type { PersistedStoreDefinition, SlotsDefinition, StoreDefinition } from './StoreDefinition';

export interface PeriodLoad {
  period: Period;
  /** 'restoring' reads the cache, and 'requesting' the adapter. */
  stage: 'restoring' | 'requesting' | 'finished';
  /** Why a part of `period` is missing. The other parts are still requested. */
  errorCode: ControllerErrorCode | null;
}

/** `load` is null unless the History screen is open. */
export const HISTORY_STORE: StoreDefinition<{ days: DaysByStart; load: PeriodLoad | null }> = {
  scope: 'adapter',
  initialState: { days: {}, load: null },
};

/** A slot holds the days of one week, about 25 KB. */
export const HISTORY_WEEK_SLOTS: SlotsDefinition<HistoryDay[]> = {
  name: 'historyWeeks',
  version: 1,
  scope: 'adapter',
  schema: z.array(historyDaySchema),
  slotCount: 80,
};

const priceSchema = z.number().nonnegative().nullable();

/** The price of an hour, in the device's currency. 'solar' has one only as a heat pump. */
const heatingPricesSchema = z.object({ heater: priceSchema, solar: priceSchema });
type HeatingPrices = z.infer<typeof heatingPricesSchema>;
export type PricedRunKind = keyof HeatingPrices;

export const HEATING_PRICES_STORE: PersistedStoreDefinition<HeatingPrices> = {
  name: 'heatingPrices',
  version: 1,
  scope: 'app',
  schema: heatingPricesSchema,
  initialState: { heater: null, solar: null },
};
