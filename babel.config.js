// By default the compiler reads the property paths that a handler uses during the render, which
// throws for a value that is null until the handler can run. Only a type checker would catch that.
const REACT_COMPILER_OPTIONS = { environment: { enableTreatFunctionDepsAsConditional: true } };

module.exports = { presets: [['babel-preset-expo', { 'react-compiler': REACT_COMPILER_OPTIONS }]] };
