// The services that the entry point handed in, for the few uses that touch no state.

import { useDispatch } from 'react-redux';

const getServices = (dispatch, getState, services) => services;

export const useServices = () => useDispatch()(getServices);
