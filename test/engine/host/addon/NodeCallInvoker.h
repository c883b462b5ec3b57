#pragma once

#include <ReactCommon/CallInvoker.h>

#include <atomic>
#include <memory>

#include "NodeApiRuntime.h"

namespace host {

/** Runs tasks from llama.rn's worker threads on Node's event loop, in order. */
class NodeCallInvoker final : public facebook::react::CallInvoker {
  using Task = facebook::react::CallFunc;

 public:
  NodeCallInvoker(napi_env env, NodeApiRuntime& runtime) {
    napi_value name;
    napi_create_string_utf8(env, "llama.rn", NAPI_AUTO_LENGTH, &name);
    napi_create_threadsafe_function(env, nullptr, nullptr, name, /* max_queue_size */ 0, /* thread_count */ 1,
                                    this, markClosed, &runtime, runTask, &queue_);
    // An idle process can exit; the caller keeps the event loop alive during a native call.
    napi_unref_threadsafe_function(env, queue_);
  }

  void invokeAsync(Task&& task) noexcept override {
    if (!isClosed_) napi_call_threadsafe_function(queue_, new Task(std::move(task)), napi_tsfn_nonblocking);
  }

  void invokeSync(Task&&) override { throw JSINativeException("NodeCallInvoker does not implement invokeSync"); }

 private:
  static void markClosed(napi_env, void* invoker, void*) { static_cast<NodeCallInvoker*>(invoker)->isClosed_ = true; }

  static void runTask(napi_env env, napi_value, void* context, void* data) {
    // env is null while Node shuts down.
    if (!env) return;
    const std::unique_ptr<Task> task(static_cast<Task*>(data));
    auto& runtime = *static_cast<NodeApiRuntime*>(context);
    try {
      (*task)(runtime);
    } catch (...) {
      runtime.rethrowInJavaScript();
    }
  }

  napi_threadsafe_function queue_;
  std::atomic<bool> isClosed_{false};
};

}  // namespace host
