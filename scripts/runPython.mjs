// Usage: node scripts/runPython.mjs MODULE [ARGUMENT...]
import { requireServerPackages, runPythonModule } from './lib/python.mjs';

requireServerPackages();
runPythonModule(process.argv.slice(2));
