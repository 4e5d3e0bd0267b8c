// Metro compiles the stylesheet; under Jest, class names have no effect.
module.exports = {};
