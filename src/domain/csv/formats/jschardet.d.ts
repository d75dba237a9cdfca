// The package's main build needs Node. This one is the same library for any engine.
declare module 'jschardet/dist/jschardet.esm.min.js' {
  export { chardet } from 'jschardet';
}
