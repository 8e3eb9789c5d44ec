// react-native-maps has no web version.
export { RouteSketch as RouteMap } from './route-sketch';
