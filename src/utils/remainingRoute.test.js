import { findRemainingRoute } from './remainingRoute';

const START = { lat: 31, lng: 30 };
const CORNER = { lat: 31.5, lng: 30 };
const END = { lat: 31.5, lng: 30.5 };
const ROUTE = [START, CORNER, END];

it('starts inside the segment beside the position', () => {
  const remainingRoute = findRemainingRoute(ROUTE, { lat: 31.25, lng: 30.001 });

  expect(remainingRoute).toEqual([{ lat: 31.25, lng: 30 }, CORNER, END]);
});

it('drops the segments that the position has passed', () => {
  const remainingRoute = findRemainingRoute(ROUTE, { lat: 31.5, lng: 30.25 });

  expect(remainingRoute).toEqual([{ lat: 31.5, lng: 30.25 }, END]);
});

it('keeps the whole route for a position before its start', () => {
  expect(findRemainingRoute(ROUTE, { lat: 30.9, lng: 30 })).toEqual(ROUTE);
});

it('accepts a route with a repeated coordinate', () => {
  const remainingRoute = findRemainingRoute([START, ...ROUTE], { lat: 31.25, lng: 30 });

  expect(remainingRoute).toEqual([{ lat: 31.25, lng: 30 }, CORNER, END]);
});
