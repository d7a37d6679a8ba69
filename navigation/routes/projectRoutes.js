import ProjectScreen from '../../screens/ProjectScreen';

export const memberRoutes = { Project: ProjectScreen };
