// One id for the life of a form, so that sending it twice saves one record.

import { useState } from 'react';
import { useServices } from './useServices';

/** @returns {string} */
export const useFormId = () => useState(useServices().newId)[0];
