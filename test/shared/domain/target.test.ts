import { clampTarget, listTargetOptions, stepTarget, validateTarget } from '@shared/domain/target';
import { convertForDisplay } from '@shared/domain/temperature';

const fahrenheitLimits = { minTarget: 40, maxTarget: 104 };
const celsiusLimits = { minTarget: 5, maxTarget: 40 };

describe('convertForDisplay', () => {
  it('rounds 102 °F to 39 °C', () => {
    expect(convertForDisplay(102, 'F', 'C')).toBe(39);
  });

  it('returns 0, not -0, just below freezing', () => {
    expect(convertForDisplay(31.5, 'F', 'C')).toBe(0);
  });
});

describe('validateTarget', () => {
  it.each([40, 104])('accepts the limit %i °F', (targetTemp) => {
    expect(validateTarget({ targetTemp, unit: 'F' }, fahrenheitLimits, 'F')).toBeNull();
  });

  it.each([39, 105, 80.5, NaN])('refuses %d °F', (targetTemp) => {
    expect(validateTarget({ targetTemp, unit: 'F' }, fahrenheitLimits, 'F')?.code).toBe('targetOutOfRange');
  });

  it.each([
    [105, 'F'],
    [41, 'C'],
  ])('refuses %i °%s although the controller allows it', (targetTemp, unit) => {
    const violation = validateTarget({ targetTemp, unit }, { minTarget: 5, maxTarget: 110 }, unit);

    expect(violation?.code).toBe('targetOutOfRange');
  });

  it('refuses a target in another unit than the controller uses', () => {
    expect(validateTarget({ targetTemp: 40, unit: 'F' }, celsiusLimits, 'C')?.code).toBe('unitMismatch');
  });
});

it('clamps a target that the controller allows above 104 °F', () => {
  expect(clampTarget({ minTarget: 40, maxTarget: 110, targetTemp: 108 }, 'F')).toBe(104);
});

describe('stepTarget', () => {
  it('steps by 1 °C on a °C controller shown in °F', () => {
    expect(stepTarget({ ...celsiusLimits, targetTemp: 28 }, 1, 'C', 'F')).toBe(29);
  });

  it('changes the displayed value on a °F controller shown in °C', () => {
    expect(stepTarget({ ...fahrenheitLimits, targetTemp: 102 }, 1, 'F', 'C')).toBe(104);
  });

  it('returns null at a limit', () => {
    expect(stepTarget({ ...fahrenheitLimits, targetTemp: 104 }, 1, 'F', 'F')).toBeNull();
  });

  it('steps down into the range from a target above it', () => {
    expect(stepTarget({ minTarget: 40, maxTarget: 110, targetTemp: 108 }, -1, 'F', 'F')).toBe(104);
  });
});

it('lists each whole °C value once for a °F controller shown in °C', () => {
  const displayTemps = listTargetOptions(fahrenheitLimits, 'F', 'C').map((option) => option.displayTemp);

  expect(displayTemps).toEqual(Array.from({ length: 36 }, (_, index) => index + 5));
});
