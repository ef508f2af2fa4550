import { act, renderHook } from '@testing-library/react-native';
import { POSITION_ANIMATION_MS, useAnimatedPosition } from './useAnimatedPosition';

const START = { lat: 31, lng: 30, heading: 350 };

function renderMove(changes, elapsedMs) {
  const { result, rerender } = renderHook(useAnimatedPosition, { initialProps: START });
  rerender({ ...START, ...changes });
  act(() => jest.advanceTimersByTime(elapsedMs));
  return result.current;
}

describe('useAnimatedPosition', () => {
  it('is halfway after half of the duration', () => {
    expect(renderMove({ lat: 32 }, POSITION_ANIMATION_MS / 2).lat).toBeCloseTo(31.5, 1);
  });

  it('stops at the new position', () => {
    const expected = { lat: 32, lng: 29, heading: 90 };

    expect(renderMove(expected, POSITION_ANIMATION_MS * 2)).toEqual(expected);
  });

  it('turns through north when that is the shorter turn', () => {
    const { heading } = renderMove({ heading: 30 }, POSITION_ANIMATION_MS / 5);

    expect(heading).toBeLessThan(30);
  });

  it('keeps the previous heading when the new one is null', () => {
    expect(renderMove({ lat: 32, heading: null }, POSITION_ANIMATION_MS * 2).heading).toBe(350);
  });
});
