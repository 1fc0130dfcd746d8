import { importBoundaries } from './importBoundaries.mjs';

const COLOR_PATTERN = /(^|[\s(,])(#([\da-f]{3,4}|[\da-f]{6}|[\da-f]{8})\b|(rgb|hsl)a?\()/i;

const noColorLiteral = {
  create(context) {
    function checkText(node, text) {
      if (typeof text !== 'string' || !COLOR_PATTERN.test(text)) return;
      context.report({ node, message: 'Define this color as a token in src/theme/.' });
    }
    return {
      Literal: (node) => checkText(node, node.value),
      TemplateElement: (node) => checkText(node, node.value.raw),
    };
  },
};

const noWebBranch = {
  create(context) {
    const reportBranch = (node) =>
      context.report({
        node,
        message: 'The app has no web branch. Put the difference behind AppServices.',
      });
    return {
      'BinaryExpression[left.object.name="Platform"][right.value="web"]': reportBranch,
      'CallExpression[callee.object.name="Platform"] Property[key.name="web"]': reportBranch,
    };
  },
};

export default {
  meta: { name: 'cinerayon' },
  rules: {
    'import-boundaries': importBoundaries,
    'no-color-literal': noColorLiteral,
    'no-web-branch': noWebBranch,
  },
};
