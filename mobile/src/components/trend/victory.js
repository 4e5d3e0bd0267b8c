// By file, because the package's index would bundle every kind of chart.
export { VictoryAxis } from 'victory-native/lib/components/victory-axis';
export { VictoryBar } from 'victory-native/lib/components/victory-bar';
export { VictoryChart } from 'victory-native/lib/components/victory-chart';
export { VictoryLine } from 'victory-native/lib/components/victory-line';
export { VictoryScatter } from 'victory-native/lib/components/victory-scatter';
