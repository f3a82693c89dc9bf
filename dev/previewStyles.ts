import '@fontsource-variable/inter';
import '../global.css';
import './preview.css';
