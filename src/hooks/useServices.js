// The services that the entry point handed in, for the few uses that touch no state.

import { useDispatch } from 'react-redux';

const getServices = (dispatch, getState, services) => services;

/** @returns {object} the services by name, as `createApp` was given them */
export const useServices = () => useDispatch()(getServices);
