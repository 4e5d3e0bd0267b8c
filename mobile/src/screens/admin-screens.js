export default require.context('.', true, /^\.\/admin\/.+-screen\.jsx$/);
