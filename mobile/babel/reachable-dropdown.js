// react-native-element-dropdown wraps its open list in two touchables that take none of our props.
// A touchable is one element to VoiceOver, which then cannot reach the options inside it. This
// plugin gives those two `accessible={false}`; test/picker.test.jsx fails if it stops applying.
const DROPDOWN = /react-native-element-dropdown[\\/]/;

module.exports = ({ types }) => ({
  name: 'reachable-dropdown',
  visitor: {
    JSXOpeningElement({ node }, { filename }) {
      if (node.name.name !== 'TouchableWithoutFeedback' || !DROPDOWN.test(filename)) return;
      // Put first, so that a touchable which sets the prop itself keeps its own value.
      const off = types.jsxExpressionContainer(types.booleanLiteral(false));
      node.attributes.unshift(types.jsxAttribute(types.jsxIdentifier('accessible'), off));
    },
  },
});
