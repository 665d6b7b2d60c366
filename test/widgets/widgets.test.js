// Each Jest project resolves this to its own platform's tests.
import "./platformTests";
