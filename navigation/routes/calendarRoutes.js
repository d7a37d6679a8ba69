import EventFormScreen from '../../screens/EventFormScreen';

export const memberRoutes = { EventForm: EventFormScreen };
