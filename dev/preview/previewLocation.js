export const SAMPLE_POSITION = { lat: 51.4606, lng: -2.5978 };

// Set `localStorage.locationPermission = 'denied'` in the console to see the map without location.
const getPermission = async () => localStorage.getItem('locationPermission') ?? 'granted';

export const previewLocation = {
  getPermission,
  requestPermission: getPermission,
  getPosition: async () => SAMPLE_POSITION,
};
