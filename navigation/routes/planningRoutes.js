import FloorplanScreen from '../../screens/FloorplanScreen';
import PlanningListScreen from '../../screens/PlanningListScreen';

export const memberRoutes = { PlanningList: PlanningListScreen, Floorplan: FloorplanScreen };
