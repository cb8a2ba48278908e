const { configure } = require('@testing-library/react-native');

configure({ asyncUtilTimeout: 15_000 });

// A warning from React or a logged failure fails the test, unless the test mocks console.error.
const loggedErrors = [];

beforeEach(() => {
  loggedErrors.length = 0;
  jest.spyOn(console, 'error').mockImplementation((message, ...details) => {
    // Queries and timers update state between a test's steps, as they do in the app.
    if (!String(message).includes('not wrapped in act')) loggedErrors.push([message, ...details]);
  });
});

afterEach(() => {
  console.error.mockRestore();
  expect(loggedErrors).toEqual([]);
});
