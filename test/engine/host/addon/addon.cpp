// The addon's exports. ../hostAddon.ts declares their types.
#include <climits>
#include <cstdio>

#include "NodeCallInvoker.h"
#include "jsi/RNLlamaJSI.h"

namespace {

napi_value getFirstArgument(napi_env env, napi_callback_info info) {
  size_t count = 1;
  napi_value argument;
  napi_get_cb_info(env, info, &count, &argument, nullptr, nullptr);
  return argument;
}

napi_value installBindings(napi_env env, napi_callback_info info) {
  // Never freed: llama.rn's worker threads use both until the process exits.
  auto* runtime = new host::NodeApiRuntime(env, getFirstArgument(env, info));
  auto* invoker = new std::shared_ptr(std::make_shared<host::NodeCallInvoker>(env, *runtime));
  try {
    rnllama_jsi::installJSIBindings(*runtime, *invoker);
  } catch (...) {
    runtime->rethrowInJavaScript();
  }
  return nullptr;
}

napi_value redirectLog(napi_env env, napi_callback_info info) {
  char path[PATH_MAX];
  napi_get_value_string_utf8(env, getFirstArgument(env, info), path, sizeof(path), nullptr);
  FILE* file = std::fopen(path, "a");
  if (!file) {
    napi_throw_error(env, nullptr, (std::string("Cannot open the log file: path=") + path).c_str());
    return nullptr;
  }
  std::setvbuf(file, nullptr, _IONBF, 0);
  // Replaces the C streams only. Node writes to descriptors 1 and 2, which stay as they are.
  stdout = file;
  stderr = file;
  return nullptr;
}

void exportFunction(napi_env env, napi_value exports, const char* name, napi_callback callback) {
  napi_value function;
  napi_create_function(env, name, NAPI_AUTO_LENGTH, callback, nullptr, &function);
  napi_set_named_property(env, exports, name, function);
}

}  // namespace

NAPI_MODULE_INIT() {
  exportFunction(env, exports, "installBindings", installBindings);
  exportFunction(env, exports, "redirectLog", redirectLog);
  return exports;
}
