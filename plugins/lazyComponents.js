// A Babel plugin. Metro runs a module when it is first used, except one that is imported by default, as
// every component is. This turns such an import of the app's own module into a `require`, which Metro
// does put off, so that a screen loads only what it draws.

const OWN_MODULE = /^\.(?!.*\.\w+$)/;

module.exports = ({ template, types }) => ({
  visitor: {
    ImportDeclaration(path) {
      const { source, specifiers } = path.node;
      const isDefault = specifiers.length === 1 && types.isImportDefaultSpecifier(specifiers[0]);
      if (!isDefault || !OWN_MODULE.test(source.value)) return;
      const { local } = specifiers[0];
      path.scope.removeBinding(local.name);
      path.replaceWith(template.statement.ast`const ${local} = require(${source}).default;`);
      path.scope.registerDeclaration(path);
    },
  },
});
