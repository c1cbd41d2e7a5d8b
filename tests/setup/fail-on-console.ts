let consoleCalls = [];

beforeEach(() => {
  consoleCalls = [];
  for (const method of ['warn', 'error']) {
    jest.spyOn(console, method).mockImplementation((...values) => consoleCalls.push(values));
  }
});

afterEach(() => {
  expect(consoleCalls).toEqual([]);
});
