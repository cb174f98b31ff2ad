module.exports = require("../client/tailwind.config");
