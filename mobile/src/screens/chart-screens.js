export default require.context('.', true, /^\.\/dashboard\/trend-screen\.jsx$/);
