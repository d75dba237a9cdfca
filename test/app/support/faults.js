import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

const CONTROLS = ['button', 'checkbox', 'radio', 'tab'];

const isWords = (node) => typeof node === 'string';
const viewsIn = ({ children }) => (children ?? []).filter((child) => !isWords(child));
const wordsOf = (node) => (isWords(node) ? node : (node.children ?? []).map(wordsOf).join(' '));
const styleOf = ({ props }) => StyleSheet.flatten(props.style) ?? {};

const isSwitch = ({ type }) => type.endsWith('Switch');
const isControl = (view) => CONTROLS.includes(view.props.role) || view.type === 'TextInput' || isSwitch(view);
const holdsControl = (view) => viewsIn(view).some((child) => isControl(child) || holdsControl(child));

/** Yoga measures a row that has a growing child as wide as it may be, where CSS measures its content. */
function takesTheLine(view) {
  const { flexDirection, flex, flexBasis, width } = styleOf(view);
  const grows = viewsIn(view).some((child) => styleOf(child).flexGrow ?? styleOf(child).flex);
  return flexDirection === 'row' && grows && (flex ?? flexBasis ?? width) === undefined;
}

/** What a browser forgives and a phone does not. */
const FAULTS = {
  'words outside Text': ({ type, children }) => type !== 'Text' && children?.some(isWords),
  'a control that its accessible parent hides': (view) => view.props.accessible && holdsControl(view),
  'a switch with no name': (view) => isSwitch(view) && !view.props.accessibilityLabel,
  'a child that always wraps': (view) =>
    styleOf(view).flexWrap === 'wrap' && viewsIn(view).some(takesTheLine),
};

const faultsIn = (view) => [
  ...Object.keys(FAULTS).flatMap((fault) => (FAULTS[fault](view) ? `${fault}: ${wordsOf(view)}` : [])),
  ...viewsIn(view).flatMap(faultsIn),
];

export const phoneFaults = () => [screen.toJSON()].flat().flatMap(faultsIn);
