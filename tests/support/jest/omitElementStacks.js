// React's development build captures a stack trace for each element, which is a tenth of the time
// that a screen test takes. Errors and component stacks are unaffected.
function mockWithoutStackTrace(createElement) {
  return (...elementArguments) => {
    const { stackTraceLimit } = Error;
    Error.stackTraceLimit = 0;
    const element = createElement(...elementArguments);
    Error.stackTraceLimit = stackTraceLimit;
    return element;
  };
}

jest.mock("react", () => {
  const react = jest.requireActual("react");
  return { ...react, createElement: mockWithoutStackTrace(react.createElement) };
});

jest.mock("react/jsx-runtime", () => {
  const { jsx, jsxs, Fragment } = jest.requireActual("react/jsx-runtime");
  return { jsx: mockWithoutStackTrace(jsx), jsxs: mockWithoutStackTrace(jsxs), Fragment };
});
