// Tests provoke many handled errors; `logWarning` would print each with its stack.
jest.mock('../src/utils/logging');
