import PinPickerScreen from '../../screens/PinPickerScreen';
import ProjectFormScreen from '../../screens/ProjectFormScreen';
import ProjectScreen from '../../screens/ProjectScreen';

export const memberRoutes = { Project: ProjectScreen };

export const ownerRoutes = { ProjectForm: ProjectFormScreen, PinPicker: PinPickerScreen };
