import {createFakeBackend} from '../../dev/fakeBackend/createFakeBackend';
import {API_URL} from '../support/createWorkplace';
import {defineContractTests} from './defineContractTests';

const {fetch} = createFakeBackend();

defineContractTests(() => ({apiUrl: API_URL, fetch}));
